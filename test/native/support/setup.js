// The jest-expo preset runs the tests with Platform.OS set to 'ios'.
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// A list renders its next batch from a timer, and a real one can fire outside act().
// The store notifies its subscribers from a microtask, which must still run by itself.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

// The real icon loads its font after mounting, which updates state outside act().
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'MaterialCommunityIcons');
