import { Dimensions } from 'react-native';

/** Sets the window's width and the system text scale for the rest of the test file. */
export function mockWindowDimensions({ width, fontScale }) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 844, scale: 3, fontScale });
}
