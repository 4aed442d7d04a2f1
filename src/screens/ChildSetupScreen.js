import { useIsFocused } from '@react-navigation/native';
import without from 'lodash/without';
import { Paywall } from '../components/premium/Paywall';
import { ChannelsStep } from '../components/setup/ChannelsStep';
import { HandOverStep, PinStep, TimeStep } from '../components/setup/LastSteps';
import { SETUP_STEPS } from '../components/setup/SetupStep';
import { WhoStep } from '../components/setup/WhoStep';
import { useAppState } from '../context/appContext';
import { useBack } from '../context/useBack';

const VIEWS = { who: WhoStep, channels: ChannelsStep, time: TimeStep, pin: PinStep, handOver: HandOverStep };

// The step and the child are in the route, so that the flow goes on from the same place after a new parent check.
export function ChildSetupScreen({ navigation, route: { params = {} } }) {
  const { profile, isPremium, hasPin } = useAppState(({ profiles, premium, parentLock }) => ({
    profile: profiles.get(params.profileId),
    isPremium: premium.isActive(),
    hasPin: Boolean(parentLock.get().pin),
  }));
  const steps = hasPin ? without(SETUP_STEPS, 'pin') : SETUP_STEPS;
  const asked = profile ? params.step : 'who';
  const step = steps.includes(asked) ? asked : 'handOver';
  const place = steps.indexOf(step);
  const goBack = () => (place ? navigation.setParams({ step: steps[place - 1] }) : navigation.goBack());
  useBack(useIsFocused() && place > 0, goBack);
  if (!isPremium) return <Paywall reason="child" onBack={navigation.goBack} />;

  const Step = VIEWS[step];
  return (
    <Step
      profile={profile}
      onBack={goBack}
      onNext={(more) => navigation.setParams({ step: steps[place + 1], ...more })}
      onAnother={() => navigation.setParams({ step: 'who', profileId: undefined })}
    />
  );
}
