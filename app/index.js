import { registerRootComponent } from 'expo';
import { App } from './App';
import { setUpBackgroundCheck } from './services/backgroundCheck';
// Modules run on first use, but this one must wipe stored files even if no screen has shown any.
import './services/files';

// Outside any component, because the system may start the task without showing the app.
setUpBackgroundCheck();

const start = () => registerRootComponent(App);

// React makes Errors as it loads. To trace one to the bundle's top level, V8 parses it all again.
if (process.env.EXPO_OS === 'web') queueMicrotask(start);
else start();
