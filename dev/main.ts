import { createWebServices } from '../src/platform/web/webServices';
import { mountApp } from '../web/mountApp';

// The only entry point that may hand stand-ins to the app. Audio and storage are the real ones.
mountApp(createWebServices());
