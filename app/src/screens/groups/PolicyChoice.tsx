import { policySchema, type Policy } from '@mens-social/core/groups';
import type { ReactElement } from 'react';
import { Segmented } from '../../components/Segmented';
import { POLICY_NAMES } from '../../components/group/wording';

const OPTIONS = policySchema.options.map((value) => ({ value, label: POLICY_NAMES[value] }));

export function PolicyChoice(props: { value: Policy; onChange: (policy: Policy) => void }): ReactElement {
  return <Segmented label="Invite policy" options={OPTIONS} {...props} />;
}
