export { ConnectionBanner } from '../connection/ConnectionBanner';
