import { configure } from '@testing-library/react-native';

// The first use of a lazily loaded module includes its compilation.
configure({ asyncUtilTimeout: 20000 });
