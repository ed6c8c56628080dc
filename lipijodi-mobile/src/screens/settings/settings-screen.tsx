import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';

import { ResetDialog } from '@/components/reset-dialog';
import { Header } from '@/components/ui/header';
import { ActionRow } from '@/components/ui/option-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useCourse } from '@/hooks/use-course';
import { useFirstFrameDrawn } from '@/hooks/use-first-frame-drawn';
import { pairName, t } from '@/i18n/translate';
import { About } from '@/screens/settings/about';
import { PracticeSettings } from '@/screens/settings/practice-settings';
import { PrivacySettings } from '@/screens/settings/privacy-settings';
import { SettingsGroup } from '@/screens/settings/settings-group';

export default function SettingsScreen(): ReactNode {
  const course = useCourse();
  const isFirstFrameDrawn = useFirstFrameDrawn();
  const [isResetting, setIsResetting] = useState(false);

  return (
    <Screen title={t('settings.title')} header={<Header title={t('settings.title')} />}>
      <ScrollBody>
        <PracticeSettings script={course.targetScript} />
        <PrivacySettings />
        <SettingsGroup title={pairName(course)}>
          <ActionRow
            isDangerous
            icon={RotateCcw}
            label={t('settings.reset')}
            hint={t('settings.resetHint')}
            onPress={() => setIsResetting(true)}
          />
        </SettingsGroup>
        {isFirstFrameDrawn && <About />}
      </ScrollBody>
      {isResetting && <ResetDialog course={course} onClose={() => setIsResetting(false)} />}
    </Screen>
  );
}
