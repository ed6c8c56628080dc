import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/option-row';
import { t } from '@/i18n/translate';

interface StatsSwitchProps {
  isOn: boolean;
  hint?: string;
  onChange: (isOn: boolean) => void;
}

export function StatsSwitch({ hint, ...state }: StatsSwitchProps): ReactNode {
  return (
    <SwitchRow
      icon={ChartColumn}
      label={t('settings.stats')}
      hint={hint ?? t('settings.statsHint')}
      {...state}
    />
  );
}
