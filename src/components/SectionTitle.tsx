import Label from './Label';
import Row from './Row';
import TextLink, { type TextLinkProps } from './TextLink';

interface SectionTitleProps {
  title: string;
  link?: TextLinkProps;
}

const SectionTitle: React.FC<SectionTitleProps> = ({ title, link }) => (
  <Row spread>
    <Label role="heading" variant="control">
      {title}
    </Label>
    {link && <TextLink {...link} />}
  </Row>
);

export default SectionTitle;
