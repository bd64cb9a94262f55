import { Dimensions } from 'react-native';

/** Gives the tests of the enclosing block the smallest supported screen, with 130% text. */
export function mockSmallWindow() {
  const initialWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1.3 } }),
  );
  afterAll(() => Dimensions.set({ window: initialWindow }));
}
