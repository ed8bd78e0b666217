import { createWebServices } from '../src/platform/web/webServices';
import { mountApp } from './mountApp';

mountApp(createWebServices());
