import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// The real icon loads its font after mounting, which updates state outside act().
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'MaterialCommunityIcons');
