import { policySchema, type Policy } from '@mens-social/core/groups/schemas';
import type { ReactElement } from 'react';
import { Segmented } from '@/components/common/Segmented';
import { POLICY_NAMES } from '@/components/groups/wording';

const OPTIONS = policySchema.options.map((value) => ({ value, label: POLICY_NAMES[value] }));

export function PolicyChoice(props: { value: Policy; onChange: (policy: Policy) => void }): ReactElement {
  return <Segmented label="Invite policy" options={OPTIONS} {...props} />;
}
