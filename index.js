import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/platform/phone/phoneServices';
import { createApp } from './src/ui/createApp';

// Created once: Android mounts the root component again whenever it recreates the activity.
const App = createApp(createPhoneServices());
AppRegistry.registerComponent(appName, () => App);

// Android runs JavaScript timers in the background only during a headless task.
// BackgroundPlaybackModule.kt starts and finishes this one, so it never resolves by itself.
AppRegistry.registerHeadlessTask('KeepTimersRunning', () => () => new Promise(() => {}));
