const path = require('node:path');

// The app's "@/" alias, in the shape that dependency-cruiser reads.
module.exports = { resolve: { alias: { '@': path.join(__dirname, '../app/src') } } };
