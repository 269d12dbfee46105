import {act} from '@testing-library/react-native';
import {Linking} from 'react-native';

/** Makes the next app start come from the link `url`. */
export function setLaunchLink(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}

/** Delivers `url` to the running app. */
export async function openLink(url: string) {
  const {calls} = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({url})));
}
