export default { API_URL: window.location.origin };
