import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';

export const onboardingScreens = { Onboarding: OnboardingScreen };
