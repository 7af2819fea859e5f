import { NativeModules } from 'react-native';
import { findApiUrl } from './apiUrl';

it('finds the dev API on the computer that serves the JavaScript', () => {
  NativeModules.SourceCode = {
    getConstants: () => ({ scriptURL: 'http://laptop.test:8081/index.bundle?platform=ios' }),
  };

  expect(findApiUrl()).toBe('http://laptop.test:4000');
});
