export default {
  setString: (text: string): void => {
    navigator.clipboard.writeText(text);
  },
};
