export { exportWebApp as default } from '../../support/browser/web-export';
