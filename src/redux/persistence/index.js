export { writeRecords } from './writeRecords';
