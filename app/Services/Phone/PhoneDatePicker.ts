import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

export const PhoneDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
