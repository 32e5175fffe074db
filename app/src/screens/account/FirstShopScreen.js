import { useState } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton.js';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import { WaitingForSync } from '../../components/ShopGates.js';
import { useTillValue } from '../../context/TillContext.js';
import JoinForm from './JoinForm.js';
import ShopForm from './ShopForm.js';
import { useSignOut } from './useSignOut.js';
import Welcome, { BelowStatusBar } from './Welcome.js';

/** For someone with no shop: join the one they were invited to, or create their own. */
export default function FirstShopScreen() {
  return (
    <BelowStatusBar>
      <FirstStep />
    </BelowStatusBar>
  );
}

function FirstStep() {
  const [isFetched, isInvited] = useTillValue(({ account }) => [
    account.isFetched(),
    account.needsCode(),
  ]);
  const [wantsOwn, setWantsOwn] = useState(false);
  const signOut = useSignOut();

  const otherWays = (
    <View>
      {isInvited && (
        <ActionButton
          kind="text"
          label={wantsOwn ? 'Use my invite' : 'Create my own shop'}
          onPress={() => setWantsOwn(!wantsOwn)}
        />
      )}
      <MainAction kind="text" label="Sign out" action={signOut} />
    </View>
  );

  if (!isFetched) {
    return (
      <Page>
        <WaitingForSync />
        {otherWays}
      </Page>
    );
  }
  if (isInvited && !wantsOwn) {
    return (
      <JoinForm
        intro={
          <Welcome title="Join your shop" message="You have been invited to work in a shop." />
        }
      >
        {otherWays}
      </JoinForm>
    );
  }
  const intro = (
    <Welcome
      title="Create your first shop"
      message="Work in someone else’s shop? Ask the owner to invite you."
    />
  );
  return <ShopForm intro={intro}>{otherWays}</ShopForm>;
}
