import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { IconName } from '../../../src/components/Icon';

interface GlyphProps {
  name: IconName;
}

const Glyph: React.FC<GlyphProps> = ({ name }) => (
  <span className="glyph" aria-hidden>
    {String.fromCodePoint(glyphs[name])}
  </span>
);

export default Glyph;
