const SurveyList: React.FC = () => null;

export default SurveyList;
