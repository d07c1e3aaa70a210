import { FONTS, RADII } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import type { TimePickerProps } from '@/services/appServices';
import type { ReactNode } from 'react';

export function BrowserTimePicker({ time, onChange }: TimePickerProps): ReactNode {
  const { t } = useText();
  const { colors, isDark } = useTheme();
  const style = {
    padding: '8px 16px',
    border: 0,
    borderRadius: RADII.card,
    background: colors.card,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `38px ${FONTS.semibold}`,
  };
  return (
    <input
      type="time"
      aria-label={t('reminders.time')}
      defaultValue={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}
