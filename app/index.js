import { registerRootComponent } from 'expo';
import { App } from './App';
import { setUpBackgroundCheck } from './services/backgroundCheck';

// Outside any component, because the system may start the task without showing the app.
setUpBackgroundCheck();
registerRootComponent(App);
