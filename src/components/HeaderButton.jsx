import { MAX_BAR_FONT_SCALE } from '../theme/metrics.js';
import Button from './Button.jsx';

export default function HeaderButton(props) {
  return <Button kind="plain" maxFontScale={MAX_BAR_FONT_SCALE} {...props} />;
}
