import type { Member } from '@library/domain/schemas/member';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMember } from '../../hooks/useMember';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Empty } from './States';

interface Props {
  icon: IconName;
  /** Such as "Sign in to see your loans". */
  prompt: string;
  children: (member: Member) => ReactNode;
}

/** Personal content, or for a guest the way to sign in and come back to it. */
export function MembersOnly({ icon, prompt, children }: Props): ReactNode {
  const member = useMember();
  const navigation = useNavigation();
  if (member) return children(member);
  return (
    <Empty icon={icon} title={prompt}>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Empty>
  );
}
