export { WorkspaceScreen as default } from '../screens/workspace/workspace-screen';
