const MissionList: React.FC = () => null;

export default MissionList;
