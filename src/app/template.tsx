export { TemplateScreen as default } from '../screens/template/template-screen';
