const { version } = require('../package.json');

const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.cliniccrm.mobile';

module.exports = {
  name: 'Clinic CRM',
  slug: 'clinic-crm',
  scheme: 'cliniccrm',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: { package: IDENTIFIER, allowBackup: false },
  web: { output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { serverUrl: process.env.SERVER_URL },
};
