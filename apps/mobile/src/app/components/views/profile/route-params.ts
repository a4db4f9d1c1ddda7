export type ProfileParams = {
  ProfileEdit: undefined;
};
