import { api } from '../../api/client';
import { ModeChoice } from '../../components/ModeChoice';
import { Button, Scroll } from '../../components/kit';
import { useAction } from '../../hooks/useAction';
import { endSession } from '../../store/session';

export function MeScreen() {
  const signOut = useAction(() => api.post('/auth/logout'), { onSettled: endSession });
  return (
    <Scroll>
      <ModeChoice />
      <Button
        kind="quiet"
        label="Sign out"
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Scroll>
  );
}
