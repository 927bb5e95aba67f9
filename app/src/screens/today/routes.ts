export { TodayScreen as TodayTab } from './TodayScreen';
