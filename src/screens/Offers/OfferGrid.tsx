const OfferGrid: React.FC = () => null;

export default OfferGrid;
