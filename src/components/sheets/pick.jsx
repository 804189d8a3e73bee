export { default } from './choose.jsx';
