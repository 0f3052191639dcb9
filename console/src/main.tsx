import { watchSession } from './api/session';
import { App } from './App';
import { mount } from './mount';

watchSession();
mount(<App />);
