import { ProfileEditScreen } from './ProfileEditScreen';

export const PROFILE_SCREENS = {
  ProfileEdit: ProfileEditScreen,
};
