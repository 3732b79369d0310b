/** Goes back after slow work, unless the user has done so meanwhile. */
export function leaveIfStillOpen(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}
