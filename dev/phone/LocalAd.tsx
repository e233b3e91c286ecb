const LocalAd: React.FC = () => null;

export default LocalAd;
