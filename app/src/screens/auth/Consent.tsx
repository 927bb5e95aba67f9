import type { ReactElement } from 'react';
import { Text } from '@/components/common/Text';
import { useAbout } from '@/queries/about';

export function Consent(): ReactElement {
  const age = useAbout()?.minimumAge;
  return (
    <Text variant="small" color="secondary" align="center">
      By creating an account you confirm that you are {age ? `${age} or older` : 'of the minimum age'}, and accept the
      Privacy and Terms.
    </Text>
  );
}
