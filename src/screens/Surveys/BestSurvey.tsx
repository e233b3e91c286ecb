const BestSurvey: React.FC = () => null;

export default BestSurvey;
