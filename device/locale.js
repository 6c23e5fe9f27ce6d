import {getCountry, getTimeZone, uses24HourClock} from 'react-native-localize';

export const locale = {getCountry, getTimeZone, uses24HourClock};
