import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import type { ScreenProps } from '@/routes/types';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactElement {
  return (
    <Screen header={<BackHeader title="Page not found" />}>
      <EmptyState
        alone
        icon={Signpost}
        title="Nothing at that address"
        message="Check it for a typing mistake."
        action={{ label: 'Open the app', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
