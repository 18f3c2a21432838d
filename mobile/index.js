import 'react-native-get-random-values';
import { readConfig } from './src/config';
import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/native/createNativeServices';

registerApp(createNativeServices(readConfig()));
