import { mount } from './mount';
import { ConsentPage } from './pages/consent/ConsentPage';

mount(<ConsentPage />);
