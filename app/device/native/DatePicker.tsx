import moment from 'moment';
import { Platform, StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { darkColors, lightColors } from '@/config/colors';
import { MAX_FONT_SCALE, textVariants } from '@/config/typography';
import type { DatePickerProps } from '@/device/types';
import { ISO_DATE } from '@/format/calendar';

/** The system pickers show instants in the phone's time zone, so dates are converted in that zone both ways. */
function parseLocalDate(date: string): moment.Moment {
  return moment(date, ISO_DATE);
}

export function DatePicker(props: DatePickerProps) {
  const colors = props.isDark ? darkColors : lightColors;
  const minimum = parseLocalDate(props.minimumDate);
  const maximum = parseLocalDate(props.maximumDate).endOf('day');
  // iOS confirms an untouched value even when it is out of range.
  const selection = moment.max(minimum, moment.min(maximum, parseLocalDate(props.value).hour(12)));

  const renderTitle = () => (
    <Text
      accessibilityRole="header"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.title, { color: colors.text }]}
    >
      {props.title}
    </Text>
  );

  const platformProps =
    Platform.OS === 'ios'
      ? ({
          display: 'inline',
          locale: props.locale,
          themeVariant: props.isDark ? 'dark' : 'light',
          isDarkModeEnabled: props.isDark,
          accentColor: colors.primary,
          buttonTextColorIOS: colors.primary,
          customHeaderIOS: renderTitle,
          confirmTextIOS: props.confirmLabel,
          cancelTextIOS: props.cancelLabel,
        } as const)
      : ({
          firstDayOfWeek: 1,
          positiveButton: { label: props.confirmLabel },
          negativeButton: { label: props.cancelLabel },
        } as const);

  return (
    <DateTimePickerModal
      {...platformProps}
      mode="date"
      isVisible={props.isVisible}
      date={selection.toDate()}
      minimumDate={minimum.toDate()}
      maximumDate={maximum.toDate()}
      onConfirm={(date) => props.onConfirm(moment(date).format(ISO_DATE))}
      onCancel={props.onCancel}
    />
  );
}

const styles = StyleSheet.create({
  title: { ...textVariants.heading, paddingHorizontal: 16, paddingTop: 16, textAlign: 'center' },
});
