export { withdrawActivity as withdrawNotices } from '../activity/record';
