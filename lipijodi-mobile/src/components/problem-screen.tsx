import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';

interface ProblemScreenProps {
  title: string;
  body: string;
  /** Buttons for what to do next. */
  children: ReactNode;
}

export function ProblemScreen({ title, body, children }: ProblemScreenProps): ReactNode {
  return (
    <Screen title={title} footer={children}>
      <ScrollBody>
        <Notice isProblem icon={TriangleAlert} title={title} body={body} />
      </ScrollBody>
    </Screen>
  );
}
