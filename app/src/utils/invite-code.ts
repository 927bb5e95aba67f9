export { codeInLink } from '@mens-social/core/groups-codes';
