import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticFeedback, Haptics} from '../shared/services';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
  selection: HapticFeedbackTypes.selection,
};

export const haptics: Haptics = {
  trigger: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
