import { useMutation, useQuery } from '@tanstack/react-query';
import { ListGroup, ListRow, Notice, SectionHeader } from '../../src/app/components';
import { getServices } from '../../src/services/registry';
import { getLatestCode, listTestLogins, signInAs } from '../testLogins';

export function SignInSection({ onDone }: { onDone: () => void }) {
  const logins = useQuery({ queryKey: ['logins'], queryFn: listTestLogins });
  const latestCode = useQuery({
    queryKey: ['latestCode'],
    queryFn: getLatestCode,
    refetchInterval: 2000,
    gcTime: 0,
  });
  const signIn = useMutation({ mutationFn: signInAs, onSuccess: onDone });
  const error = logins.error ?? signIn.error;

  return (
    <>
      {error && <Notice tone="error" message={`${getServices().apiUrl}: ${error.message}`} />}
      <ListGroup>
        <ListRow
          title="Latest sign-in code"
          subtitle={latestCode.data?.email ?? 'None requested yet'}
          value={latestCode.data?.code}
        />
      </ListGroup>
      <SectionHeader title="Test logins" />
      <ListGroup>
        {logins.data?.map(({ label, email }) => (
          <ListRow
            key={email}
            title={label}
            subtitle={signIn.isPending && signIn.variables === email ? 'Signing in…' : email}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </ListGroup>
    </>
  );
}
