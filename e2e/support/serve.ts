import { deploy } from "@/dev/testing/builtServer";

export default async function serveBuiltApp() {
  const deployment = await deploy();
  process.env.APP_URL = (await deployment.start()).url;
  return deployment.remove;
}
