import type { ReactElement } from 'react';
import { CheckInSheet } from '@/components/checkins/CheckInSheet';
import type { ScreenProps } from '@/routes/types';

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactElement {
  return <CheckInSheet groupId={route.params?.groupId} date={route.params?.date} onClosed={navigation.goBack} />;
}
