import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { BottomSheet, SheetBody } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Headings';
import { SwitchRow } from '@/components/ui/ListRow';
import { Row, Stack } from '@/components/ui/Stack';
import { useAppStores } from '@/hooks/useAppStores';
import type { SheetState } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';

function ChantOptions(): ReactNode {
  const { t } = useText();
  const { device, services } = useAppStores();
  const { haptics, sound } = services;
  const settings = useStore(device);
  const options = [
    {
      key: 'isTapHapticEnabled',
      icon: 'pulse-outline',
      title: t('chant.tapHaptic'),
      playPreview: haptics.playTap,
    },
    {
      key: 'isTapSoundEnabled',
      icon: 'volume-low-outline',
      title: t('chant.tapSound'),
      playPreview: sound.playTick,
    },
    {
      key: 'isMalaBellEnabled',
      icon: 'notifications-outline',
      title: t('chant.malaBell'),
      playPreview: sound.playBell,
    },
  ] as const;
  const patterns = [
    { label: t('chant.patternTap'), playPattern: haptics.playTap },
    { label: t('chant.patternMala'), playPattern: haptics.playMala },
    { label: t('chant.goal'), playPattern: haptics.playGoal },
  ];

  return (
    <SheetBody>
      <ListCard>
        {options.map(({ key, icon, title, playPreview }) => (
          <SwitchRow
            key={key}
            icon={icon}
            title={title}
            isOn={settings[key]}
            onChange={(isOn) => {
              device.setState({ [key]: isOn });
              if (isOn) {
                playPreview();
              }
            }}
          />
        ))}
      </ListCard>
      <SectionTitle title={t('chant.patterns')} />
      <Row gap={8}>
        {patterns.map(({ label, playPattern }) => (
          <Stack key={label} isFlexible>
            <Button label={label} variant="secondary" isSmall onPress={() => playPattern()} />
          </Stack>
        ))}
      </Row>
    </SheetBody>
  );
}

export function ChantOptionsSheet({ sheet }: { sheet: SheetState }): ReactNode {
  const { t } = useText();
  return (
    <BottomSheet sheet={sheet} title={t('chant.options')} subtitle={t('chant.optionsBody')}>
      <ChantOptions />
    </BottomSheet>
  );
}
