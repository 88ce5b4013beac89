export { clearSharedFiles, shareFile, sharePdf } from './sharing';
