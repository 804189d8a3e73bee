const HOST_INSTRUCTIONS = `\
Log in from another terminal:

  ssh -F .dev/ssh_config demo

To move that server to an account of your own, tap Add server and run:

  node dev/enrollDemoHost.js CODE`;

const withoutHost = problem => `\
There is no demo sshd. ${problem}
Simulate a login from another terminal:

  node dev/simulateLogin.js`;

export const summary = ({ demo, mailUrl, hostProblem }) => `
Shellnod is running. Ctrl-C stops it.

  App         ${demo.appUrl}
  Mail inbox  ${mailUrl}
  Service     ${demo.apiUrl}

Sign in to the app with the test login, then with the code from the inbox:

  E-mail      ${demo.email}
  Password    ${demo.password}
  Keys        in .dev/demo.json, new at each start

${hostProblem ? withoutHost(hostProblem) : HOST_INSTRUCTIONS}
`;
